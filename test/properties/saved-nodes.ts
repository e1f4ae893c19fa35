import type { FurnitureNode } from '@/lib/furniture/model';
import { DEFAULT_NODE_SETTINGS } from '@/lib/furniture/model';

/** The valid ID with the longest JSON encoding. */
const LONGEST_NODE_ID = '"'.repeat(64);

function createNode(id: string, nickname: string, settings: Partial<FurnitureNode>) {
  return { ...DEFAULT_NODE_SETTINGS, ...settings, id, nickname, forwardPhrase: `${nickname} up`, backwardPhrase: `${nickname} down` };
}

/** The saved nodes of every sequence. Their runs end within a sequence, near its end and after it. */
export const NODES = [
  createNode('N1', 'sofa', { voiceRunSeconds: 2 }),
  createNode('N2', 'chair', { voiceRunSeconds: 10, isDirectionReversed: true }),
  createNode(LONGEST_NODE_ID, 'bed', { voiceRunSeconds: 60 }),
];
