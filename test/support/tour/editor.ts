import { AD_STATES, CHANNEL_STATES, CHANNELS_STATES, PLAN_STATES } from './editor/channels-ads-plan';
import { EPISODE_STATES } from './editor/episodes';
import { DELETION_STATES, LIST_STATES, MODERATION_STATES } from './editor/lists';
import { NEW_TITLE_STATES, TITLE_STATES } from './editor/titles';
import { tabs } from './states';

export const EDITING = [
  { name: 'Titles', path: () => '/editor', states: LIST_STATES },
  {
    name: 'New title',
    path: () => '/editor/titles/new',
    sheets: ['Kind'],
    fetches: false,
    states: NEW_TITLE_STATES,
  },
  {
    name: 'Title',
    path: ({ series }) => `/editor/titles/${series.id}`,
    sheets: ['Delete title'],
    long: true,
    states: TITLE_STATES,
  },
  {
    name: 'Episode',
    path: ({ series, episode }) => `/editor/titles/${series.id}/episodes/${episode.id}`,
    sheets: ['Rename or renumber'],
    long: true,
    states: EPISODE_STATES,
  },
  { name: 'Channels', path: () => '/editor/channels', sheets: ['New channel'], states: CHANNELS_STATES },
  {
    name: 'Channel',
    path: ({ channel }) => `/editor/channels/${channel.id}`,
    long: true,
    states: CHANNEL_STATES,
  },
  { name: 'Ads', path: () => '/editor/ads', states: AD_STATES },
  { name: 'Plan', path: () => '/editor/pass', states: PLAN_STATES },
  {
    name: 'Moderation',
    path: () => '/editor/moderation',
    sheets: ['Time out'],
    views: tabs('Muted', 'Blocked words'),
    states: MODERATION_STATES,
  },
  { name: 'Deletions', path: () => '/editor/deletions', sheets: ['Complete'], states: DELETION_STATES },
];
