import { Alert } from 'react-native';

import type { DialogService } from '../services';

export const alertDialogs: DialogService = {
  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(title, message, [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          isPreferred: !isDestructive,
          onPress: () => resolve(true),
        },
      ]);
    }),
};
