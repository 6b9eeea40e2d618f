import Toast from 'react-native-toast-message';

export const TOAST_TYPE = 'card';

const SHOWN_MS = 3000;
export const SHOWN_WITH_ACTION_MS = 6000;

export interface ToastContent {
  kind: 'success' | 'error' | 'info';
  message: string;
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  Toast.show({
    type: TOAST_TYPE,
    props: content,
    visibilityTime: content.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
  });
}
