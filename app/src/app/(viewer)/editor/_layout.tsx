import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/data/auth';
import { EditorShell } from '@/features/editor-shell/editor-shell';
import { editorDictionary } from '@/strings/editor-dictionary';
import { addPhrases } from '@/strings/language';

addPhrases(editorDictionary);

export default function EditorGuard(): ReactNode {
  return useMe().role === 'editor' ? <EditorShell /> : <Redirect href="/" />;
}
