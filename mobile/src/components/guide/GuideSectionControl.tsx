import { GUIDE_SECTIONS, type GuideSection } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { SECTION_LABELS } from '../../utils/guideText';
import { SegmentedControl } from '../common/SegmentedControl';

const OPTIONS = GUIDE_SECTIONS.map((value) => ({ value, label: SECTION_LABELS[value] }));

interface GuideSectionControlProps {
  value: GuideSection;
  onChange: (section: GuideSection) => void;
}

export function GuideSectionControl(props: GuideSectionControlProps): ReactNode {
  return <SegmentedControl label="Section" options={OPTIONS} {...props} />;
}
