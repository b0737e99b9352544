import type { Attachment } from '@consumer-safety/core/redress/stored-request';
import Camera from 'lucide-react-native/icons/camera';
import FileGlyph from 'lucide-react-native/icons/file';
import Image from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { keepAttachment, UnusableFile } from '../../../data/storage/kept-attachments.ts';
import { formatNumber } from '../../../i18n/format.ts';
import { defineStrings } from '../../../i18n/strings.ts';
import { keptFiles } from '../../../platform/kept-files';
import { CameraRefused, type Picked, pickDocuments, pickPhotos } from '../../../platform/pick-files.ts';
import { Button, IconButton } from '../../../ui/button.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { FieldNote } from '../../../ui/text-field.tsx';

// Apart from the form's own: My products uses this too, and what two screens share loads with the first screen.
const strings = defineStrings('attachmentPicker', {
  camera: ['촬영', 'Camera'],
  library: ['사진', 'Photos'],
  files: ['파일', 'Files'],
  removeFile: ['첨부 삭제: {{name}}', 'Remove {{name}}'],
  fileType: [
    '{{name}}: 열 수 없는 파일이에요. JPEG, PNG, PDF로 저장해 첨부해 주세요.',
    '{{name}} could not be opened. Save it as a JPEG, PNG or PDF, and attach that.',
  ],
  fileSize: ['{{name}}: 10MB를 넘어요.', '{{name}} is over 10 MB.'],
  fileCount: ['{{name}}: 더 첨부할 수 없어요.', '{{name}} was left out: there is no room for more files.'],
  cameraRefused: [
    '카메라 권한이 꺼져 있어요. 설정에서 허용하거나 사진에서 골라 주세요.',
    'Camera permission is off. Allow it in settings, or choose from your photos.',
  ],
});

const SOURCES = [
  { name: 'camera', glyph: Camera },
  { name: 'library', glyph: Image },
  { name: 'files', glyph: FileGlyph },
] as const;

interface AttachmentPickerProps {
  attachments: Attachment[];
  limit: number;
  onChange(change: (attachments: Attachment[]) => Attachment[]): void;
  /** Submitting must wait while a file is still being prepared. */
  onBusy?(busy: boolean): void;
}

export function AttachmentPicker({ attachments, limit, onChange, onBusy }: AttachmentPickerProps): ReactNode {
  const t = strings.useT();
  const [problems, setProblems] = useState<string[]>([]);
  const [busy, setBusy] = useState(false);

  async function keepAll(files: Picked[]): Promise<string[]> {
    const refused: string[] = [];
    let room = limit - attachments.length;
    for (const file of files) {
      const name = file.name ?? t('library');
      try {
        const kept = room > 0 && (await keepAttachment(file));
        if (kept) onChange((all) => [...all, kept]);
        else refused.push(t('fileCount', { name }));
        room--;
      } catch (error) {
        if (!(error instanceof UnusableFile)) throw error;
        refused.push(t(error.reason === 'size' ? 'fileSize' : 'fileType', { name }));
      }
    }
    return refused;
  }

  async function add(source: (typeof SOURCES)[number]['name']): Promise<void> {
    try {
      const files = await (source === 'files'
        ? pickDocuments(['image/*', 'application/pdf'], limit > 1)
        : pickPhotos(source, limit - attachments.length));
      setBusy(true);
      onBusy?.(true);
      setProblems(await keepAll(files));
    } catch (error) {
      if (!(error instanceof CameraRefused)) throw error;
      setProblems([t('cameraRefused')]);
    } finally {
      setBusy(false);
      onBusy?.(false);
    }
  }

  async function remove({ file }: Attachment): Promise<void> {
    onChange((all) => all.filter((each) => each.file !== file));
    await keptFiles.remove(file);
  }

  return (
    <Column gap={8}>
      {attachments.map((attachment) => (
        <Row key={attachment.file}>
          <Icon glyph={attachment.mime === 'application/pdf' ? FileGlyph : Image} color="muted" />
          <Text numberOfLines={1} style={{ flex: 1 }}>
            {attachment.label}
          </Text>
          <Text variant="caption" color="muted">
            {formatNumber(Math.ceil(attachment.sizeBytes / 1024))} KB
          </Text>
          <IconButton
            glyph={X}
            color="muted"
            label={t('removeFile', { name: attachment.label })}
            onPress={() => remove(attachment)}
          />
        </Row>
      ))}
      {attachments.length < limit && (
        <Row wrap>
          {SOURCES.map(({ name, glyph }) => (
            <Button
              key={name}
              small
              kind="quiet"
              busy={busy}
              glyph={glyph}
              label={t(name)}
              style={{ flexGrow: 1 }}
              onPress={() => add(name)}
            />
          ))}
        </Row>
      )}
      {problems.length > 0 && <FieldNote error text={problems.join('\n')} />}
    </Column>
  );
}
