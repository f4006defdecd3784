import { useServices } from '../context/ServicesContext';
import { toastDone, toastError } from './toasts';

export function useTextSharing() {
  const { copyText, shareText } = useServices();
  return {
    copy: (text: string) =>
      copyText(text).then(() => toastDone('Copied'), toastError),
    share: (text: string) => shareText(text).catch(toastError),
  };
}
