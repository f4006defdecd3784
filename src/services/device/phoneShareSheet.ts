import Share from 'react-native-share';
import type { ShareOptions } from 'react-native-share';
import type { ShareSheet } from '../../types/device';

async function openSheet(content: ShareOptions): Promise<void> {
  await Share.open({ ...content, failOnCancel: false });
}

function fileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export const phoneShareSheet: ShareSheet = {
  shareText: message => openSheet({ message }),
  shareMarkdownFile: path =>
    openSheet({ url: fileUrl(path), type: 'text/markdown' }),
};
