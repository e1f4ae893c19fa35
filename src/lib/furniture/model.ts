import { z } from 'zod';
import { nodeIdSchema } from '../gateway/frames';
import { isTextTooLong, validateNickname } from './text-rules';

export const MAX_NODE_COUNT = 100;
export const MIN_RUN_SECONDS = 1;
export const MAX_RUN_SECONDS = 60;

export const FURNITURE_TYPES = ['recliner', 'sofa', 'bed'] as const;
export type FurnitureType = (typeof FURNITURE_TYPES)[number];

export const DIRECTIONS = ['forward', 'backward'] as const;
export type Direction = (typeof DIRECTIONS)[number];

const nicknameSchema = z.string().refine(nickname => !validateNickname(nickname));
const phraseSchema = z.string().refine(phrase => !isTextTooLong(phrase)).nullable();

export const gatewaySchema = z.object({
  id: z.string().min(1),
  bleDeviceId: z.string().min(1),
  nickname: nicknameSchema,
  firmware: z.string(),
  lastSeenAt: z.iso.datetime(),
});

export const nodeSchema = z.object({
  id: nodeIdSchema,
  gatewayId: z.string().min(1),
  nickname: nicknameSchema,
  furnitureType: z.enum(FURNITURE_TYPES),
  forwardPhrase: phraseSchema,
  backwardPhrase: phraseSchema,
  voiceRunSeconds: z.int().min(MIN_RUN_SECONDS).max(MAX_RUN_SECONDS),
  isDirectionReversed: z.boolean(),
  createdAt: z.iso.datetime(),
});

export type Gateway = z.infer<typeof gatewaySchema>;
/** What the `info` handshake establishes about a gateway. */
export type GatewayIdentity = Pick<Gateway, 'id' | 'bleDeviceId' | 'firmware'>;

export type FurnitureNode = z.infer<typeof nodeSchema>;
/** The fields of a node that the user edits. */
export type NodeSettings = Omit<FurnitureNode, 'id' | 'gatewayId' | 'createdAt'>;
export type NewNode = NodeSettings & { id: string };

export const DEFAULT_NODE_SETTINGS: Omit<NodeSettings, 'nickname'> = {
  furnitureType: 'recliner',
  forwardPhrase: null,
  backwardPhrase: null,
  voiceRunSeconds: 10,
  isDirectionReversed: false,
};
