import { View } from 'react-native';
import { palette, type ColorToken } from '../../constants/palette';
import type { Appearance, Scheme } from '../../types/settings';

// Inline colours, since each miniature keeps its own scheme whatever the app's is.
function Page({ scheme }: { scheme: Scheme }) {
  const colors = palette[scheme];
  const paint = (fill: ColorToken, edge: ColorToken = 'line') => ({
    backgroundColor: colors[fill],
    borderColor: colors[edge],
  });
  return (
    <View className="h-24 gap-1.5 p-2" style={paint('ground')}>
      <View className="h-1.5 w-2/5 rounded-full" style={paint('ink')} />
      <View
        className="flex-1 justify-between rounded-preview border p-2"
        style={paint('card')}
      >
        <View
          className="h-1 w-11/12 rounded-full"
          style={paint('fieldBorder')}
        />
        <View
          className="h-2 w-4/5 border-b-2"
          style={paint('highlight', 'highlightLine')}
        />
        <View className="h-1 w-11/12 rounded-full" style={paint('line')} />
        <View className="h-1 w-3/5 rounded-full" style={paint('line')} />
      </View>
      <View
        className="h-2 w-1/3 self-end rounded-full"
        style={paint('accent')}
      />
    </View>
  );
}

export function SchemeMiniature({ appearance }: { appearance: Appearance }) {
  return (
    <View className="overflow-hidden rounded-preview border border-line">
      <Page scheme={appearance === 'dark' ? 'dark' : 'light'} />
      {appearance === 'system' && (
        <View className="absolute inset-y-0 right-0 w-1/2 items-end overflow-hidden">
          <View className="w-[200%]">
            <Page scheme="dark" />
          </View>
        </View>
      )}
    </View>
  );
}
