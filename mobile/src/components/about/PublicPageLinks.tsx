import { PUBLIC_PAGES } from '@goodspoke/core';
import { Fragment, type ReactNode } from 'react';
import { useAboutLinks } from '../../hooks/useAboutLinks';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { LinkFallbackDialog } from './LinkFallbackDialog';

const PAGE_NAMES = ['privacy', 'rules'] as const;

export function PublicPageLinks(): ReactNode {
  const { openPage, fallback, clearFallback } = useAboutLinks();
  return (
    <Row justify="center" canWrap>
      {PAGE_NAMES.map((pageName, index) => (
        <Fragment key={pageName}>
          {index > 0 && (
            <AppText aria-hidden variant="caption" color="textMuted">
              ·
            </AppText>
          )}
          <Touchable role="link" onPress={() => openPage(pageName)}>
            <AppText variant="caption" color="accent">
              {PUBLIC_PAGES[pageName].title}
            </AppText>
          </Touchable>
        </Fragment>
      ))}
      {fallback && <LinkFallbackDialog {...fallback} onClose={clearFallback} />}
    </Row>
  );
}
