import BlobUtil from 'react-native-blob-util';
import {generatePDF} from 'react-native-html-to-pdf';
import {buildPdfHtml} from '../../lib/documents/html';
import {PAPER_SIZES_PT} from '../../lib/documents/paper';
import type {PdfContent} from '../../models/export';
import {PAPER_THEME} from '../../themes/theme';

const {fs} = BlobUtil;
const TEMPORARY_FILE_PREFIX = 'daykeel-render';

/** After a failure or process death on Android, the library's file remains in the cache directory. */
export async function deletePartialPdfs(): Promise<void> {
  const names = await fs.ls(fs.dirs.CacheDir);
  await Promise.all(
    names
      .filter(name => name.startsWith(TEMPORARY_FILE_PREFIX))
      .map(name => fs.unlink(`${fs.dirs.CacheDir}/${name}`)),
  );
}

export async function renderPdf(
  content: PdfContent,
  outputPath: string,
): Promise<void> {
  try {
    const {filePath} = await generatePDF({
      html: buildPdfHtml(content),
      fileName: TEMPORARY_FILE_PREFIX,
      ...PAPER_SIZES_PT[content.paper],
      padding: 0,
      bgColor: PAPER_THEME.colors.card,
    });
    // iOS resolves even if writing failed; the move then rejects.
    await fs.mv(filePath, outputPath);
  } catch (error) {
    await deletePartialPdfs();
    throw error;
  }
}
