import { PUBLIC_PAGES } from '@goodspoke/core';
import { Fragment, type ReactNode } from 'react';
import { useAboutLinks } from '../../hooks/useAboutLinks';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { LinkFallbackDialog } from '../common/LinkFallbackDialog';
import { Touchable } from '../common/Touchable';

const PAGE_NAMES = ['privacy', 'rules'] as const;

export function PublicPageLinks(): ReactNode {
  const { openPage, fallback, clearFallback } = useAboutLinks();
  const hasLargeText = useHasLargeText();
  return (
    <Row justify="center" gap={hasLargeText ? 'lg' : 'sm'} canWrap rowGap="xs">
      {PAGE_NAMES.map((pageName, index) => (
        <Fragment key={pageName}>
          {index > 0 && !hasLargeText && (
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
