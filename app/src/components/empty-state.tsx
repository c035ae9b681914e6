import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyDrawing } from '../art/empty-drawing';
import { Heading, Text } from './text';

interface Props {
  scene: ComponentProps<typeof EmptyDrawing>['scene'];
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ scene, title, message, children }: Props) {
  return (
    <View className="items-center gap-2 px-2 py-4">
      <EmptyDrawing scene={scene} width={180} />
      <Heading className="text-center">{title}</Heading>
      <Text variant="small" colour="muted" className="text-center">
        {message}
      </Text>
      {children && <View className="gap-2 self-stretch pt-3">{children}</View>}
    </View>
  );
}
