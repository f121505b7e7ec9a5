import { router, useSegments, type Href } from 'expo-router';

import type { IconName } from '@/ui';

export interface Section {
  title: string;
  href: Href;
  icon: IconName;
  activeIcon: IconName;
  /** The route segments that belong to it. Any other belongs to Jobs. */
  segments: string[];
}

export const SECTIONS: Section[] = [
  { title: 'Jobs', href: '/', icon: 'layers-outline', activeIcon: 'layers', segments: [] },
  {
    title: 'Fleet',
    href: '/fleet',
    icon: 'truck-outline',
    activeIcon: 'truck',
    segments: ['fleet', 'equipment', 'barge'],
  },
  { title: 'Setup', href: '/setup', icon: 'settings-outline', activeIcon: 'settings', segments: ['setup'] },
  {
    title: 'About',
    href: '/about',
    icon: 'information-circle-outline',
    activeIcon: 'information-circle',
    segments: ['about'],
  },
];

interface Sections {
  active: Section;
  open: (section: Section) => void;
}

export function useSections(): Sections {
  const current: string[] = useSegments();
  return {
    active: SECTIONS.find(({ segments }) => segments.some((name) => current.includes(name))) ?? SECTIONS[0],
    // Screens above the tabs are closed, so that they ask about unsaved input and do not pile up beneath.
    open: ({ href }) => (current.includes('(tabs)') ? router.navigate(href) : router.dismissTo(href)),
  };
}
