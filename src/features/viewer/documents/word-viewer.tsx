import type { ContentProps } from '../content-props';
import { PagedViewer } from './paged-viewer';
import WordPages from './word-pages';

// A DOCX file does not record where its text flows onto a new page, so there is no page count.
export default function WordViewer(props: ContentProps) {
  return <PagedViewer Pages={WordPages} pageName={null} {...props} />;
}
