import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { SHARE_DIRECTORY } from '../../core/device';
import type { SharedFile } from '../../hooks/platform';
import { getDirectory } from './files';

const ACTION_VIEW = 'android.intent.action.VIEW';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** On Android the receiving app may read the file after it has returned its result, so it stays until the next call. */
function writeSharedFile({ name, bytes }: SharedFile): File {
  const directory = getDirectory(SHARE_DIRECTORY);
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });

  // The name comes from ERP data and becomes a URI segment.
  const file = new File(directory, name.replace(/[\\/:*?"<>|#%[\]{}^`]/g, '-'));
  file.create();
  file.write(bytes);
  return file;
}

export async function shareFile(file: SharedFile): Promise<void> {
  await shareAsync(writeSharedFile(file).uri, { mimeType: file.mimeType, dialogTitle: file.name });
}

/** Android's share sheet lists only the apps that send a file, not those that show it. */
export async function openFile(file: SharedFile): Promise<void> {
  if (Platform.OS !== 'android') return shareFile(file);

  const { contentUri } = writeSharedFile(file);
  try {
    await startActivityAsync(ACTION_VIEW, {
      data: contentUri,
      type: file.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch (error) {
    // The error's code is the generic ERR_UNEXPECTED. Only its message names the Java exception.
    const isViewerMissing = String(error).includes('ActivityNotFoundException');
    if (!isViewerMissing) throw error;
    await shareFile(file);
  }
}
