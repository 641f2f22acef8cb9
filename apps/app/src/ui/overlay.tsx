import { type ReactNode, useEffect, useId } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { LanguageProvider, useLanguage } from '@/i18n';
import { useFocusReturn, webOnly } from '@/platform/access';
import { KeyboardFrame } from '@/platform/keyboard-frame';
import { OnField, useTheme } from './theme-provider';

type OverlayProps = { label: string; onClose: () => void; dim: boolean; children: ReactNode };

const useLayers = create<string[]>(() => []);

/** Whether another layer has opened over this one. */
function useCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useLayers.setState((open) => [...open, id], true);
    return () => useLayers.setState((open) => open.filter((other) => other !== id), true);
  }, [id]);
  return useLayers((open) => open.slice(0, -1).includes(id));
}

/** A layer over the whole window that holds the focus, and closes on Escape, Back or a press outside. */
export function Overlay({ label, onClose, dim, children }: OverlayProps) {
  const { language } = useLanguage();
  const { colors } = useTheme();
  const covered = useCovered();
  useFocusReturn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
      // A browser's covered modal loses its role, and would be read out as part of the page.
      {...webOnly({ 'aria-hidden': covered || undefined })}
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
