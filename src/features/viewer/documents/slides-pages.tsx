'use dom';

import { PageFrame, type PagedDomProps } from './page-frame';
import { renderSlides } from './render-slides';

export default function SlidesPages(props: PagedDomProps) {
  return <PageFrame renderPages={renderSlides} {...props} />;
}
