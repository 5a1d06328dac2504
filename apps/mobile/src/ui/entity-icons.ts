import type { EventCategory, MemoryType } from '@storytelling/domain';
import Baby from 'lucide-react-native/icons/baby';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Milestone from 'lucide-react-native/icons/milestone';
import PenLine from 'lucide-react-native/icons/pen-line';
import Quote from 'lucide-react-native/icons/quote';
import Star from 'lucide-react-native/icons/star';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { IconComponent } from './icon';

export const TYPE_ICONS: Record<MemoryType | 'event', IconComponent> = {
  photo: ImageIcon,
  voice: Mic,
  written: PenLine,
  quote: Quote,
  document: FileText,
  place: MapPin,
  event: Milestone,
};

export const CATEGORY_ICONS: Record<EventCategory, IconComponent> = {
  birth: Sunrise,
  education: BookOpen,
  graduation: GraduationCap,
  wedding: Heart,
  move: House,
  career: Briefcase,
  child: Baby,
  other: Star,
};
