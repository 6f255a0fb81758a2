import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { radii, SchemeContext, sizes, textStyles, usePalette } from '@/theme';
import { Icon } from './Icon';

export function Toasts() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      theme={useContext(SchemeContext)}
      // A stack of them would cover a form's first controls.
      visibleToasts={1}
      // Below the header, which leaves Back within reach.
      offset={insets.top + sizes.header}
      icons={{
        success: <Icon name="checkmark-circle" color="clear" />,
        error: <Icon name="alert-circle" color="high" />,
        warning: <Icon name="warning" color="caution" />,
        info: <Icon name="information-circle-outline" color="brand" />,
      }}
      toastOptions={{
        style: {
          borderRadius: radii.row,
          borderWidth: 1,
          borderColor: palette.border,
          backgroundColor: palette.card,
        },
        titleStyle: { ...textStyles.strong, fontWeight: 'normal', color: palette.text },
        descriptionStyle: { ...textStyles.caption, color: palette.secondary },
      }}
    />
  );
}
