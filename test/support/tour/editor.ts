import { tabs } from './states';

export const EDITING = [
  { name: 'Titles', path: () => '/editor' },
  { name: 'New title', path: () => '/editor/titles/new', sheets: ['Kind'] },
  { name: 'Title', path: ({ series }) => `/editor/titles/${series.id}`, sheets: ['Delete title'] },
  {
    name: 'Episode',
    path: ({ series, episode }) => `/editor/titles/${series.id}/episodes/${episode.id}`,
    sheets: ['Rename or renumber'],
  },
  { name: 'Channels', path: () => '/editor/channels', sheets: ['New channel'] },
  { name: 'Channel', path: ({ channel }) => `/editor/channels/${channel.id}` },
  { name: 'Ads', path: () => '/editor/ads' },
  { name: 'Plan', path: () => '/editor/pass' },
  {
    name: 'Moderation',
    path: () => '/editor/moderation',
    sheets: ['Time out'],
    views: tabs('Muted', 'Blocked words'),
  },
  { name: 'Deletions', path: () => '/editor/deletions', sheets: ['Complete'] },
];
