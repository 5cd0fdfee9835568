import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, useRef, useState } from 'react';
import type { ScrollViewInstance } from 'react-native';
import styled from 'styled-components/native';
import Chip from '../../../components/controls/Chip';
import ChipScroller from '../../../components/controls/ChipScroller';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import { useAppStore } from '../../../context/StoreContext';
import { sortProjects } from '../../../domain/budget/projects';
import { PAGE_GUTTER, sizes } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { PROJECT_ICONS } from './projectIcons';
import ProjectSheet from './ProjectSheet';

function ProjectSwitcher({ selectedProjectId }: { selectedProjectId: string }) {
  const { openSheet } = useOverlays();
  const { contentWidth } = useLayout();
  const projects = useAppStore(state => state.projects);
  const updateSettings = useAppStore(state => state.updateSettings);
  const scrollerRef = useRef<ScrollViewInstance>(null);
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const selectedCenter = chipCenters[selectedProjectId] ?? 0;

  useEffect(() => {
    const x = Math.max(0, selectedCenter - contentWidth / 2 - PAGE_GUTTER);
    scrollerRef.current?.scrollTo({ x, animated: false });
  }, [selectedCenter, contentWidth]);

  return (
    <ChipScroller ref={scrollerRef}>
      {sortProjects(projects).map(({ id, name, type }) => (
        <ChipFrame
          key={id}
          // A long name leaves part of the next chip visible.
          style={{ maxWidth: contentWidth - sizes.touchTarget }}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipCenters(centers => ({
              ...centers,
              [id]: layout.x + layout.width / 2,
            }))
          }
        >
          <Chip
            label={name}
            icon={PROJECT_ICONS[type]}
            isSelected={id === selectedProjectId}
            onPress={() => updateSettings({ selectedProjectId: id })}
          />
        </ChipFrame>
      ))}
      <Chip
        label="New"
        accessibilityLabel="New project"
        icon={Plus}
        onPress={() => openSheet(<ProjectSheet />)}
      />
    </ChipScroller>
  );
}

export default memo(ProjectSwitcher);

const ChipFrame = styled.View`
  justify-content: center;
`;
