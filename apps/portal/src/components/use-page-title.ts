import { useDocumentTitle } from '@mantine/hooks';

/** Titles outlive the session in the browser's history, so they never name a patient. */
export function usePageTitle(title: string): void {
  useDocumentTitle(`${title} · Sorrel`);
}
