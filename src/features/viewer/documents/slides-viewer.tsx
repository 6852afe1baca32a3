import type { ContentProps } from '../content-props';
import { PagedViewer } from './paged-viewer';
import SlidesPages from './slides-pages';

export default function SlidesViewer(props: ContentProps) {
  return <PagedViewer Pages={SlidesPages} pageName="Slide" {...props} />;
}
