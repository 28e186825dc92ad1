# Relative to ios/. CocoaPods requires the same path that autolinking gives the app target.
pod 'ThaiReaderShared', :path => '../modules/shared'
# The version must equal that of the MMKVCore that react-native-mmkv pins.
pod 'MMKVAppExtension', '2.4.0', :modular_headers => true
