import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

/** The export formats by file extension. */
export const FILE_FORMATS = {
  zip: {
    mimeType: 'application/zip',
    fileIcon: FileArchive,
    description: 'as Markdown files in a ZIP',
    hint: 'One Markdown file for each note, in a folder for each category. Titles, dates and stars are included.',
  },
  csv: {
    mimeType: 'text/csv',
    fileIcon: FileSpreadsheet,
    description: 'as a CSV file',
    hint: 'Opens in Excel, Numbers and Google Sheets. Amounts are plain numbers, ready to add up.',
  },
};
