import {Component, type ComponentType, type ReactNode} from 'react';
import {Platform, type ModalProps} from 'react-native';

const {default: PresetModal} = jest.requireActual<{
  default: ComponentType<ModalProps>;
}>('@react-native/jest-preset/jest/mocks/Modal');

/** Adds iOS's `onDismiss` event, which the preset's mock never sends. */
export class ModalMock extends Component<ModalProps> {
  /** Stands for UIKit. A test replaces it to delay `onCompletion`. */
  static dismissNatively(onCompletion: () => void): void {
    onCompletion();
  }

  componentDidUpdate(previousProps: ModalProps): void {
    if (Platform.OS === 'ios' && previousProps.visible && !this.props.visible) {
      ModalMock.dismissNatively(() => this.props.onDismiss?.());
    }
  }

  render(): ReactNode {
    return <PresetModal {...this.props} />;
  }
}
