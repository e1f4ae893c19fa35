import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import Delete from 'lucide-react-native/icons/delete';
import Footprints from 'lucide-react-native/icons/footprints';
import Grip from 'lucide-react-native/icons/grip';
import Hand from 'lucide-react-native/icons/hand';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Minus from 'lucide-react-native/icons/minus';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Router from 'lucide-react-native/icons/router';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sofa from 'lucide-react-native/icons/sofa';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import Unplug from 'lucide-react-native/icons/unplug';
import X from 'lucide-react-native/icons/x';

// Each icon has its own import, because the package root adds 2.7 MB to the bundle.
export const ICONS = {
  alert: TriangleAlert,
  analytics: ChartLine,
  back: ArrowLeft,
  backward: ChevronsDown,
  bluetooth: Bluetooth,
  bluetoothOff: BluetoothOff,
  check: Check,
  chevron: ChevronRight,
  close: X,
  deleteDigit: Delete,
  edit: Pencil,
  emergencyStop: OctagonAlert,
  forward: ChevronsUp,
  gateway: Router,
  hand: Hand,
  keypad: Grip,
  language: Languages,
  location: MapPin,
  locationOff: MapPinOff,
  lock: Lock,
  microphone: Mic,
  microphoneOff: MicOff,
  minus: Minus,
  phone: Smartphone,
  phrase: MessageSquareQuote,
  plug: Plug,
  plus: Plus,
  retry: RotateCw,
  searchFailed: SearchX,
  settings: Settings,
  shield: ShieldCheck,
  sofa: Sofa,
  speech: AudioLines,
  steps: Footprints,
  storage: DatabaseZap,
  theme: SunMoon,
  trash: Trash2,
  unlink: Unlink,
  unplug: Unplug,
};

export type IconName = keyof typeof ICONS;
