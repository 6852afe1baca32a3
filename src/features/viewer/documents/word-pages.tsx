'use dom';

import { PageFrame, type PagedDomProps } from './page-frame';
import { renderWord } from './render-word';

export default function WordPages(props: PagedDomProps) {
  return <PageFrame renderPages={renderWord} {...props} />;
}
