import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from '../../hooks/platform';

export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  // On Android the receiving app may read the file after shareAsync resolves, so it stays until the next share.
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();

  // The name comes from ERP data and becomes a URI segment.
  const file = new File(directory, name.replace(/[\\/:*?"<>|#%[\]{}^`]/g, '-'));
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
