import Share from 'react-native-share';
import type { ShareOptions } from 'react-native-share';
import type { ShareSheet } from '../../types/device';
import { fileUrl } from './fileUrls';

async function openSheet(content: ShareOptions): Promise<void> {
  await Share.open({ ...content, failOnCancel: false });
}

export const phoneShareSheet: ShareSheet = {
  shareText: message => openSheet({ message }),
  shareMarkdownFile: path =>
    openSheet({ url: fileUrl(path), type: 'text/markdown' }),
};
