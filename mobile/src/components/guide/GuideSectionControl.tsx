import { GUIDE_SECTIONS, type GuideSection } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { SegmentedControl } from '../common/SegmentedControl';
import { SECTION_APPEARANCES } from './sectionAppearances';

const OPTIONS = GUIDE_SECTIONS.map((value) => ({ value, label: SECTION_APPEARANCES[value].label }));

interface GuideSectionControlProps {
  value: GuideSection;
  onChange: (section: GuideSection) => void;
}

export function GuideSectionControl(props: GuideSectionControlProps): ReactNode {
  return <SegmentedControl label="Section" options={OPTIONS} {...props} />;
}
