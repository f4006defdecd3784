import { createBrowserModel } from '../../../dev/models/browserModel';
import { createFakeLanguageModel } from '../../support/fakeModels';

test.each([
  ['available', 2, 2],
  ['downloadable', null, 0],
])(
  'a model that is %s counts %s tokens, and warming up and counting make %i sessions',
  async (availability, tokens, sessions) => {
    global.LanguageModel = createFakeLanguageModel({ availability });
    const { modelSupport } = createBrowserModel();
    modelSupport.warmUp();
    expect(await modelSupport.countTokens('Two words')).toBe(tokens);
    expect(global.LanguageModel.create).toHaveBeenCalledTimes(sessions);
  },
);
