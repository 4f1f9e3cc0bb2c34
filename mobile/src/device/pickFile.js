import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Gives `{ name, size, read }`, or null if nothing was picked. Apps label CSV too loosely to filter by type. */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  return { name: assets[0].name, size: file.size, read: () => file.arrayBuffer() };
}
