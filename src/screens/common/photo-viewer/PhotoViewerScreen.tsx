import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { Screen, ScreenHeader } from "../../../components/screen";
import { IconButton, Row, TextButton } from "../../../components/ui";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import type { ScreenProps } from "../../../navigation/routes";
import { PhotoPage } from "./PhotoPage";
import type { Size } from "./zoom-geometry";

export function PhotoViewerScreen({
  route,
}: ScreenProps<"PhotoViewer">): ReactElement {
  const { photoKeys, initialIndex, isIdentityDocument = false } = route.params;
  const pager = useRef<ScrollView>(null);
  const [viewport, setViewport] = useState<Size | null>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  const hasSeveralPhotos = photoKeys.length > 1;
  const title = hasSeveralPhotos
    ? `Photo ${currentIndex + 1} of ${photoKeys.length}`
    : "Photo";
  useAnnouncement(title);

  function showPhoto(index: number): void {
    setIsZoomed(false);
    setCurrentIndex(index);
    if (viewport) {
      pager.current?.scrollTo({ x: index * viewport.width, animated: false });
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={title} leading="close" />}
      footer={
        <Row justify={hasSeveralPhotos ? "space-between" : "center"}>
          {hasSeveralPhotos && (
            <IconButton
              icon="chevron-back"
              color="emphasis"
              label="Previous"
              disabled={currentIndex === 0}
              onPress={() => showPhoto(currentIndex - 1)}
            />
          )}
          <TextButton
            label={isZoomed ? "Zoom out" : "Zoom in"}
            icon={isZoomed ? "contract-outline" : "expand-outline"}
            color="primary"
            onPress={() => setIsZoomed(!isZoomed)}
          />
          {hasSeveralPhotos && (
            <IconButton
              icon="chevron-forward"
              color="emphasis"
              label="Next"
              disabled={currentIndex === photoKeys.length - 1}
              onPress={() => showPhoto(currentIndex + 1)}
            />
          )}
        </Row>
      }
    >
      <View
        testID="photoViewport"
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        {viewport && (
          <ScrollView
            ref={pager}
            horizontal
            pagingEnabled
            bounces={false}
            scrollEnabled={!isZoomed}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onContentSizeChange={() => showPhoto(currentIndex)}
            onScroll={({ nativeEvent }) =>
              setCurrentIndex(
                Math.round(nativeEvent.contentOffset.x / viewport.width),
              )
            }
          >
            {photoKeys.map((photoKey, index) => {
              const isCurrent = index === currentIndex;

              return (
                <View
                  key={photoKey}
                  aria-hidden={!isCurrent}
                  style={{ width: viewport.width, height: viewport.height }}
                >
                  {/* Every download of an identity document is audited, so none is preloaded. */}
                  {(isCurrent || !isIdentityDocument) && (
                    <PhotoPage
                      photoKey={photoKey}
                      isIdentityDocument={isIdentityDocument}
                      viewport={viewport}
                      isZoomed={isCurrent && isZoomed}
                      onZoomChange={setIsZoomed}
                    />
                  )}
                </View>
              );
            })}
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
