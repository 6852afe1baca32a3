'use dom';

import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { useDOMImperativeHandle, type DOMImperativeFactory } from 'expo/dom';
import { useFonts } from 'expo-font';
import { useEffect, useLayoutEffect, useRef, type Ref } from 'react';

import type { CodeViewCommand, CodeViewProps, SearchOptions } from './bridge';
import { FONT_FAMILY } from './theme';
import { ViewController } from './view-controller';

/** CodeMirror, which on a phone runs in a web view. */
export default function CodeView({ ref, ...props }: CodeViewProps) {
  const parentRef = useRef<HTMLDivElement>(null);
  const controllerRef = useRef<ViewController>(null);
  const propsRef = useRef(props);
  const [isFontLoaded] = useFonts({ [FONT_FAMILY]: JetBrainsMono_400Regular });

  // Every render of the app delivers new objects, so effects depend on their JSON.
  const appearanceJson = JSON.stringify(props.appearance);
  const searchJson = JSON.stringify(props.search);
  const openBufferIdsJson = JSON.stringify(props.openBufferIds);

  useLayoutEffect(() => {
    propsRef.current = props;
  });

  // A layout effect ends before the element is detached, while it still has its scroll position.
  useLayoutEffect(() => {
    if (!parentRef.current) return;
    const controller = new ViewController(parentRef.current, {
      loadBuffer: (...args) => propsRef.current.loadBuffer(...args),
      onEdit: (...args) => propsRef.current.onEdit(...args),
      onViewState: (...args) => propsRef.current.onViewState(...args),
      onEvent: (...args) => propsRef.current.onEvent(...args),
    });
    controllerRef.current = controller;
    return () => controller.destroy();
  }, []);

  useEffect(() => {
    controllerRef.current?.setAppearance(propsRef.current.appearance);
  }, [appearanceJson]);
  useEffect(() => {
    controllerRef.current?.setSearchOptions(JSON.parse(searchJson) as SearchOptions | null);
  }, [searchJson]);
  useEffect(() => {
    controllerRef.current?.retainBuffers(propsRef.current.openBufferIds);
  }, [openBufferIdsJson]);
  useEffect(() => void controllerRef.current?.showBuffer(props.bufferId), [props.bufferId]);
  useEffect(() => controllerRef.current?.requestMeasure(), [isFontLoaded]);

  useDOMImperativeHandle(
    ref as Ref<DOMImperativeFactory>,
    () => ({
      runCommand: (command) => controllerRef.current?.runCommand(command as CodeViewCommand),
    }),
    [],
  );

  return (
    <div
      ref={parentRef}
      style={{ position: 'absolute', inset: 0, background: props.appearance.colors.surface }}
    />
  );
}
