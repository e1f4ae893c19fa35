import type { ConnectionController } from './connection/connection-controller';
import type { ControllerContext } from './controller-context';
import type { MotionController } from './motion/motion-controller';
import type { FurnitureNode, GatewayIdentity, NewNode, NodeSettings } from '@/lib/furniture/model';
import type { FurnitureRecord } from '@/stores/records';
import { isBlank } from '@/lib/furniture/text-rules';
import { INITIAL_SETUP_STATE } from '@/stores/setup-state';

/** Every method is one storage write. If it fails, the method shows a toast, keeps the saved data and returns `false`. */
export type FurnitureController = {
  saveGateway: (identity: GatewayIdentity, nickname: string, nodes: NewNode[]) => boolean;
  renameGateway: (nickname: string) => boolean;
  /** Removes the gateway and its nodes, and opens the wizard. */
  forgetGateway: () => boolean;
  addNode: (node: NewNode) => boolean;
  updateNode: (nodeId: string, settings: NodeSettings) => boolean;
  deleteNode: (nodeId: string) => boolean;
};

function trimPhrase(phrase: string | null): string | null {
  return phrase === null || isBlank(phrase) ? null : phrase.trim();
}

function trimSettings(settings: NodeSettings): NodeSettings {
  return {
    ...settings,
    nickname: settings.nickname.trim(),
    forwardPhrase: trimPhrase(settings.forwardPhrase),
    backwardPhrase: trimPhrase(settings.backwardPhrase),
  };
}

function createNode(node: NewNode, gatewayId: string): FurnitureNode {
  return { ...trimSettings(node), id: node.id, gatewayId, createdAt: new Date().toISOString() };
}

export function createFurnitureController(
  { stores }: ControllerContext,
  connection: ConnectionController,
  motion: MotionController,
): FurnitureController {
  const getFurniture = stores.furniture.getState;
  const saveFurniture = (changes: Partial<FurnitureRecord>): boolean => stores.toast.reportSave(stores.furniture.save(changes));
  const listOtherNodes = (nodeId: string): FurnitureNode[] => getFurniture().nodes.filter(node => node.id !== nodeId);

  return {
    saveGateway: (identity, nickname, nodes) => saveFurniture({
      gateway: { ...identity, nickname: nickname.trim(), lastSeenAt: new Date().toISOString() },
      nodes: nodes.map(node => createNode(node, identity.id)),
    }),
    renameGateway(nickname) {
      const { gateway } = getFurniture();
      return gateway !== null && saveFurniture({ gateway: { ...gateway, nickname: nickname.trim() } });
    },
    forgetGateway() {
      if (!saveFurniture({ gateway: null, nodes: [] }))
        return false;
      motion.resetMotion();
      connection.setTarget(null);
      stores.setup.setState({ ...INITIAL_SETUP_STATE, isOpen: true });
      return true;
    },
    addNode(node) {
      const { gateway } = getFurniture();
      return gateway !== null && saveFurniture({ nodes: [...listOtherNodes(node.id), createNode(node, gateway.id)] });
    },
    updateNode: (nodeId, settings) => saveFurniture({
      nodes: getFurniture().nodes.map(node => node.id === nodeId ? { ...node, ...trimSettings(settings) } : node),
    }),
    deleteNode(nodeId) {
      motion.stopMotion();
      return saveFurniture({ nodes: listOtherNodes(nodeId) });
    },
  };
}
