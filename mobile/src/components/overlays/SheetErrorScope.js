import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToastContext, useToast } from '../../hooks/index.js';
import { Banner } from '../feedback/Banner.js';
import { getErrorMessage } from '../feedback/getErrorMessage.js';

/** Toasts draw behind a Modal, so errors raised inside an open sheet are shown at its top instead. */
export function SheetErrorScope({ children }) {
  const toast = useToast();
  const [message, setMessage] = useState(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const actions = useMemo(() => {
    const showError = (error) => (isMountedRef.current ? setMessage(getErrorMessage(error)) : toast.showError(error));
    return { ...toast, showError };
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {message ? (
        <View style={styles.banner}>
          <Banner tone="danger" message={message} action={{ title: 'Hide', onPress: () => setMessage(null) }} />
        </View>
      ) : null}
      {children}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 16, paddingBottom: 8 },
});
