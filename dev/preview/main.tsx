import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createBrowserDevice } from './device/browserDevice';
import { loadFonts } from './loadFonts';
import { chosenModel, MODEL_CHOICES } from './modelChoice';
import { handleChoiceKey } from './shell/choiceKeys';
import { ModelBanner } from './shell/ModelBanner';
import { OtherTabNotice } from './shell/OtherTabNotice';
import './shell/shell.css';
import { claimLibrary } from './claimLibrary';
import { staging } from './staging';

const libraryLost = claimLibrary();
const fontsLoaded = loadFonts();
const modelName = await chosenModel();
const device = createBrowserDevice(
  MODEL_CHOICES[modelName].create(),
  libraryLost,
);
await fontsLoaded;

addEventListener('keydown', handleChoiceKey);

const root = createRoot(document.getElementById('root')!);
root.render(
  <>
    {!staging.hideBanner && <ModelBanner current={modelName} />}
    <main className="preview-app">
      <App device={device} />
    </main>
  </>,
);
libraryLost.then(() => root.render(<OtherTabNotice />));
