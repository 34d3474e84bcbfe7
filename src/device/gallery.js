import ImageViewing from 'react-native-image-viewing';
import PagerView from 'react-native-pager-view';

export function Pager({ style, onPageChange, children }) {
  return (
    <PagerView
      style={style}
      onPageSelected={({ nativeEvent }) => onPageChange(nativeEvent.position)}
    >
      {children}
    </PagerView>
  );
}

export function PhotoViewer({ urls, index, Header, onClose }) {
  return (
    <ImageViewing
      visible
      images={urls.map(uri => ({ uri }))}
      imageIndex={index}
      onRequestClose={onClose}
      HeaderComponent={({ imageIndex }) => (
        <Header index={imageIndex} count={urls.length} onClose={onClose} />
      )}
    />
  );
}
