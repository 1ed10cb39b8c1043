import {
  previewImport,
  type ImportChoices,
  type ImportPreview,
} from '@tidelane/domain/importing/previewImport';
import type { ImportSource } from '@tidelane/domain/importing/reading/readSource';
import { useMemo } from 'react';
import { selectCategories, selectLabels, selectMembers } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { useRegion } from '../../store/useRegion';

/** The props of each part of the review. */
export interface ReviewProps {
  source: ImportSource;
  preview: ImportPreview;
  choices: ImportChoices;
  onChange(choices: ImportChoices): void;
}

/** Returns what `source` would become in the open workspace. */
export function useImportPreview(source: ImportSource, choices: ImportChoices): ImportPreview {
  const members = useDocuments(selectMembers);
  const labels = useDocuments(selectLabels);
  const categories = useDocuments(selectCategories);
  const moneyFormat = useRegion();
  return useMemo(
    () => previewImport(source, choices, { members, labels, categories, moneyFormat }),
    [source, choices, members, labels, categories, moneyFormat],
  );
}
