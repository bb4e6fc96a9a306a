import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { checkPalSize, decodePal, parsePal } from '@tornado/formats/pal/parse';
import { FormatError } from '@tornado/model/problem';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';

import type { PickFile } from '../../../services/file-types';
import { useServices } from '../../../services/services';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { DiscardGuard } from '../../../ui/discard-guard';
import { Page } from '../../../ui/page';
import { Section } from '../../../ui/section';
import { TextField } from '../../../ui/text-field';
import { ImportReview, type ImportSource } from './import-review';

/** Resolves to null if the user picks nothing. */
async function readPickedFile(pickFile: PickFile): Promise<ImportSource | null> {
  const pickedFile = await pickFile();
  if (!pickedFile) return null;
  try {
    checkPalSize(pickedFile.byteCount);
    return { file: decodePal(await pickedFile.readBytes()), fileName: pickedFile.fileName };
  } finally {
    pickedFile.releaseFile();
  }
}

function describeError(error: Error): string {
  return error instanceof FormatError ? error.message : 'Couldn’t read that file. Try again.';
}

export function ColorImportScreen() {
  const navigation = useNavigation();
  const { pickFile } = useServices();
  const [text, setText] = useState('');
  const [source, setSource] = useState<ImportSource | null>(null);
  const fileImport = useMutation({
    mutationFn: () => readPickedFile(pickFile),
    onSuccess: (newSource) => setSource(newSource),
  });
  const textImport = useMutation({
    mutationFn: () => Promise.resolve(parsePal(text)),
    onSuccess: (file) => setSource({ file, fileName: '' }),
  });

  if (source) return <ImportReview {...source} onBack={() => setSource(null)} />;
  return (
    <Page title="Import colors" onBack={() => navigation.goBack()}>
      <Section
        title="From a file"
        footnote="A .pal or .pal3 color table, as used by GRLevelX and RadarScope. It’s copied into the app."
      >
        <Button icon={FolderOpen} label="Choose a file" onPress={() => fileImport.mutate()} />
        {fileImport.error && <Banner tone="error" message={describeError(fileImport.error)} />}
      </Section>
      <Section title="From text">
        <TextField
          label="Paste a color table"
          multiline
          numberOfLines={6}
          autoCapitalize="none"
          autoCorrect={false}
          placeholder={'Product: BR\nColor: 20 0 200 0\nColor: 50 255 0 0'}
          value={text}
          error={textImport.error?.message}
          onChangeText={(newText) => {
            setText(newText);
            textImport.reset();
          }}
        />
        <Button
          isCompact
          label="Preview"
          variant="secondary"
          disabled={text.trim() === ''}
          onPress={() => textImport.mutate()}
        />
      </Section>
      <DiscardGuard hasChanges={text.trim() !== ''} />
    </Page>
  );
}
