import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppLoader } from '../../../src/app/AppLoader';
import { PreviewPanel } from '../../../src/features/preview';
import { OpenProject } from '../../../src/features/storage';
import { ServicesContext } from '../../../src/services/Services';
import { createTestServices } from '../../support/createTestServices';
import { pressButton } from '../../support/pressButton';

const path = 'functions/main.mcfunction';

async function renderPanel(text: string) {
  const project = new OpenProject(
    'castle',
    new Map([[path, new TextEncoder().encode(text)]]),
    async () => {},
  );
  const onOpenLine = jest.fn();
  await render(
    <ServicesContext value={createTestServices()}>
      <QueryClientProvider client={new QueryClient({ defaultOptions: { queries: { gcTime: 0 } } })}>
        <AppLoader>
          <NavigationContainer>
            <PreviewPanel project={project} entryFunction="main" onOpenLine={onOpenLine} />
          </NavigationContainer>
        </AppLoader>
      </QueryClientProvider>
    </ServicesContext>,
  );
  return { project, onOpenLine };
}

it('suggests a command for a function that has only comments', async () => {
  await renderPanel('# Castle');
  expect(await screen.findByText('Nothing to show yet')).toBeOnTheScreen();
});

it('moves from an earlier step to the end after an edit', async () => {
  const { project } = await renderPanel('say one\nsay two');
  await pressButton('Next command');
  await act(() => project.applyChanges([{ kind: 'writeText', path, text: 'say one\nsay two\nsay three' }]));
  expect(await screen.findByText('[Player] three')).toBeOnTheScreen();
});

it('opens the line of the current step', async () => {
  const { onOpenLine } = await renderPanel('# Greeting\nsay one\nsay two');
  await pressButton('Next command');
  await fireEvent.press(await screen.findByText('say one'));
  expect(onOpenLine).toHaveBeenCalledWith({ path, line: 2 });
});

it('mounts the native GL view once it has a size', async () => {
  await renderPanel('');
  const nativeEvent = { layout: { width: 390, height: 700 } };
  await screen.findByText('Nothing to show yet');
  const [viewport] = screen.container.queryAll((element) => element.props.onLayout !== undefined);
  await fireEvent(viewport, 'layout', { nativeEvent });
  expect(await screen.findByLabelText(/^3D view/)).toBeOnTheScreen();
});
