import { createRoot } from 'react-dom/client';
import { App } from './app';
import { CompanionConnection } from './connection/companion-connection';
import './styles/base.css';
import './styles/components.css';
import './styles/devices.css';
import './styles/settings.css';
import './styles/transfers.css';
import { applyTheme } from './theme';

applyTheme(document);
createRoot(document.getElementById('root')!).render(<App connection={new CompanionConnection()} />);
