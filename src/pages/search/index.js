import { useCallback } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { TabPage } from '../../components/Page';
import { FilterBar } from '../../components/search/FilterBar';
import { searchFrom } from '../../components/search/filters';
import { RecentSearches } from '../../components/search/RecentSearches';
import { Results } from '../../components/search/Results';
import { SearchBox } from '../../components/search/SearchBox';
import { searched } from '../../redux/preferences';
import { styles } from './Style';

// The search lives in the route's params, so a link can open it and going back keeps it.
export default function Search({ route: { params = {} }, navigation }) {
  const dispatch = useDispatch();
  const search = searchFrom(params);
  const { text = '' } = search;
  const change = changes =>
    navigation.replaceParams(searchFrom({ ...search, ...changes }));
  const remember = useCallback(
    (typed = text) => typed && dispatch(searched(typed)),
    [dispatch, text],
  );

  return (
    <TabPage>
      <View style={styles.controls}>
        <SearchBox
          text={text}
          wantsFocus={Boolean(params.focus)}
          onChange={typed => change({ text: typed })}
          onSubmit={remember}
        />
        {!text && (
          <RecentSearches onChoose={recent => change({ text: recent })} />
        )}
        <FilterBar search={search} onChange={change} />
      </View>
      <Results
        key={JSON.stringify(search)}
        search={search}
        onOpen={remember}
        onReplace={navigation.replaceParams}
      />
    </TabPage>
  );
}
