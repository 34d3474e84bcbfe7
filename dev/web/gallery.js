import { Children, useState } from 'react';
import {
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

const ZOOM = 2.5;

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'black' },
  header: { position: 'absolute', left: 0, right: 0 },
});

export function Pager({ style, start = 0, onPageChange, children }) {
  const { width } = useWindowDimensions();
  const [scrollToStart] = useState(
    () => view => view?.scrollTo({ x: start * width, animated: false }),
  );
  return (
    <ScrollView
      ref={start ? scrollToStart : null}
      testID="pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      style={style}
      onScroll={({ nativeEvent }) =>
        onPageChange(Math.round(nativeEvent.contentOffset.x / width))
      }
    >
      {Children.map(children, page => (
        <View style={{ width, height: '100%' }}>{page}</View>
      ))}
    </ScrollView>
  );
}

function Zoomable({ url }) {
  const [scale, setScale] = useState(1);
  const size = `${scale * 100}%`;
  return (
    <div
      tabIndex={0}
      style={{ height: '100%', overflow: 'auto' }}
      onDoubleClick={() => setScale(scale === 1 ? ZOOM : 1)}
    >
      <img
        alt=""
        src={url}
        style={{
          display: 'block',
          width: size,
          height: size,
          objectFit: 'contain',
        }}
      />
    </div>
  );
}

export function PhotoViewer({ urls, index, Header, onClose }) {
  const [page, setPage] = useState(index);
  return (
    <Modal aria-label="Photos" onRequestClose={onClose}>
      <Pager style={styles.viewer} start={index} onPageChange={setPage}>
        {urls.map((url, place) => (
          <Zoomable key={place} url={url} />
        ))}
      </Pager>
      <View style={styles.header}>
        <Header index={page} count={urls.length} onClose={onClose} />
      </View>
    </Modal>
  );
}
