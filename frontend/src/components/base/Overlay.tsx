import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, type ViewProps } from 'react-native';
import { fixedColors } from '@/theme';

interface OverlayProps extends Pick<ViewProps, 'style'> {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Dims the screen beneath a sheet or a dialog, and keeps that above the keyboard. */
export function Overlay({ title, onClose, style, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, style]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ scrim: { flex: 1, backgroundColor: fixedColors.scrim } });
