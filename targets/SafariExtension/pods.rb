# Paths are relative to ios/. CocoaPods requires the same path as in the app target (app.config.ts).
pod 'ThaiReaderShared', :path => '../modules/shared'
# The version must equal that of the MMKVCore that react-native-mmkv pins.
pod 'MMKVAppExtension', '2.4.0', :modular_headers => true
