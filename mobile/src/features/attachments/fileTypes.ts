import type { Tone } from '@tidelane/theme';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import Music from 'lucide-react-native/icons/music';
import type { IconComponent } from '../../ui/Icon';

interface FileAppearance {
  icon: IconComponent;
  tone: Tone;
}

const APPEARANCES: [mimePattern: RegExp, appearance: FileAppearance][] = [
  [/^image\//, { icon: ImageIcon, tone: 'neutral' }],
  [/^video\//, { icon: Film, tone: 'warning' }],
  [/^audio\//, { icon: Music, tone: 'warning' }],
  [/csv|excel|spreadsheet/, { icon: FileSpreadsheet, tone: 'success' }],
  [/zip|compressed/, { icon: FileArchive, tone: 'neutral' }],
  [/^text\/|pdf|word|document/, { icon: FileText, tone: 'info' }],
];

export function getFileAppearance(mime: string): FileAppearance {
  return (
    APPEARANCES.find(([pattern]) => pattern.test(mime))?.[1] ?? { icon: File, tone: 'neutral' }
  );
}
