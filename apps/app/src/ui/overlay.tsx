import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { LanguageProvider, useLanguage } from '@/i18n';
import { useFocusReturn } from '@/platform/access';
import { KeyboardFrame } from '@/platform/keyboard-frame';
import { OnField, useTheme } from './theme-provider';

type OverlayProps = { label: string; onClose: () => void; dim: boolean; children: ReactNode };

/** A layer over the whole window that holds the focus, and closes on Escape, Back or a press outside. */
export function Overlay({ label, onClose, dim, children }: OverlayProps) {
  const { language } = useLanguage();
  const { colors } = useTheme();
  useFocusReturn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* A modal is drawn outside the tree that set the direction. */}
      <LanguageProvider language={language}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, dim && { backgroundColor: colors.scrim }]}
        />
        <OnField active={false}>
          <KeyboardFrame layer>{children}</KeyboardFrame>
        </OnField>
      </LanguageProvider>
    </Modal>
  );
}
