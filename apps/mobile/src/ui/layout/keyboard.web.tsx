// A browser keeps the focused input clear of the keyboard by itself.
export { Fragment as KeyboardFooter, Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardScrollView, View as KeyboardAvoidingArea } from 'react-native';
