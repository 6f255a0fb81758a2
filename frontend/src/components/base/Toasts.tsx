import { useContext } from 'react';
import { Toaster } from 'sonner-native';
import { radii, SchemeContext, textStyles, usePalette } from '@/theme';
import { Icon } from './Icon';

export function Toasts() {
  const palette = usePalette();
  return (
    <Toaster
      theme={useContext(SchemeContext)}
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
