import { createRoot } from 'react-dom/client';

import { App } from './components/App';
import { connectToCompanion } from './controlStore';

connectToCompanion();
createRoot(document.getElementById('root') as HTMLElement).render(<App />);
