import {useEffect, useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

const FRAME_INTERVAL_MS = 100;

/** Reports `window.codeInView` on every frame, as a camera does while a code is held up to it. */
export function ScannerView({style, isActive, onCodeScanned}) {
  useEffect(() => {
    const timer = setInterval(
      () => isActive && window.codeInView && onCodeScanned(window.codeInView),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isActive, onCodeScanned]);
  return <View style={style} />;
}

function drawReceipt(canvas) {
  const context = canvas.getContext('2d');
  context.fillStyle = '#fff';
  context.fillRect(0, 0, canvas.width, canvas.height);
  Object.assign(context, {
    fillStyle: '#222',
    font: '20px DMSans-Bold',
    textAlign: 'center',
  });
  ['Transfer berhasil', 'Bank Contoh', new Date().toLocaleString('id')].forEach(
    (line, index) => context.fillText(line, canvas.width / 2, 140 + index * 44),
  );
}

/** A viewfinder that always points at a drawn receipt. */
export function PhotoView({ref, style}) {
  const canvas = useRef(null);
  useEffect(() => drawReceipt(canvas.current), []);
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const blob = await new Promise(resolve =>
        canvas.current.toBlob(resolve, 'image/jpeg'),
      );
      return {
        uri: URL.createObjectURL(blob),
        sizeBytes: blob.size,
        formPart: blob,
      };
    },
  }));
  return (
    <View style={[style, styles.viewfinder]}>
      <canvas ref={canvas} width={280} height={360} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {alignItems: 'center', justifyContent: 'center'},
});
