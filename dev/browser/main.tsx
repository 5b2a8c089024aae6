import '../../global.css';
import './page.css';
import {createRoot} from 'react-dom/client';
import {HolubApp} from '@/app/HolubApp';
import {createBrowserServices} from './services';

createRoot(document.getElementById('phone') as HTMLElement).render(
  <HolubApp services={createBrowserServices()} />,
);
