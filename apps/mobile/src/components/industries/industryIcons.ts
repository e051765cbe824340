import Backpack from 'lucide-react-native/icons/backpack';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Building from 'lucide-react-native/icons/building';
import Calculator from 'lucide-react-native/icons/calculator';
import Car from 'lucide-react-native/icons/car';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Drama from 'lucide-react-native/icons/drama';
import Factory from 'lucide-react-native/icons/factory';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HardHat from 'lucide-react-native/icons/hard-hat';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hotel from 'lucide-react-native/icons/hotel';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Laptop from 'lucide-react-native/icons/laptop';
import MapIcon from 'lucide-react-native/icons/map';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Music from 'lucide-react-native/icons/music';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import Presentation from 'lucide-react-native/icons/presentation';
import Scale from 'lucide-react-native/icons/scale';
import School from 'lucide-react-native/icons/school';
import Scissors from 'lucide-react-native/icons/scissors';
import Ship from 'lucide-react-native/icons/ship';
import Shirt from 'lucide-react-native/icons/shirt';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trophy from 'lucide-react-native/icons/trophy';
import Truck from 'lucide-react-native/icons/truck';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';

import type { IconComponent } from '../ui';

/** The Lucide icons that an industry's `iconName` can name. Importing the whole set would add 2.3 MB. */
const iconsByName = new Map<string, IconComponent>([
  ['backpack', Backpack],
  ['book-open-text', BookOpenText],
  ['briefcase-business', BriefcaseBusiness],
  ['building', Building],
  ['calculator', Calculator],
  ['car', Car],
  ['concierge-bell', ConciergeBell],
  ['drama', Drama],
  ['factory', Factory],
  ['flask-conical', FlaskConical],
  ['gamepad-2', Gamepad2],
  ['graduation-cap', GraduationCap],
  ['hard-hat', HardHat],
  ['heart-handshake', HeartHandshake],
  ['heart-pulse', HeartPulse],
  ['hotel', Hotel],
  ['house', House],
  ['landmark', Landmark],
  ['laptop', Laptop],
  ['map', MapIcon],
  ['megaphone', Megaphone],
  ['music', Music],
  ['notebook-pen', NotebookPen],
  ['pill', Pill],
  ['plane', Plane],
  ['presentation', Presentation],
  ['scale', Scale],
  ['school', School],
  ['scissors', Scissors],
  ['ship', Ship],
  ['shirt', Shirt],
  ['sprout', Sprout],
  ['stethoscope', Stethoscope],
  ['store', Store],
  ['train-front', TrainFront],
  ['trophy', Trophy],
  ['truck', Truck],
  ['umbrella', Umbrella],
  ['utensils', Utensils],
  ['zap', Zap],
]);

export function getIndustryIcon(iconName: string): IconComponent {
  return iconsByName.get(iconName) ?? BriefcaseBusiness;
}
