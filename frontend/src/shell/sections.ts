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
    icon: 'bus-outline',
    activeIcon: 'bus',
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

export function useActiveSection(): Section {
  const current: string[] = useSegments();
  return SECTIONS.find(({ segments }) => segments.some((name) => current.includes(name))) ?? SECTIONS[0];
}

/** Closes the screens above the tabs, so that they do not pile up beneath. */
export function openSection({ href }: Section): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
