/** The `expo-image-manipulator` module, for a source image of 4000 by 3000 pixels. */
export const SaveFormat = { JPEG: "jpeg" };

const image = {
	width: 4000,
	height: 3000,
	saveAsync: async () => ({ base64: "anBlZw==" }),
};

export const manipulatorContext = {
	crop: jest.fn().mockReturnThis(),
	resize: jest.fn().mockReturnThis(),
	renderAsync: async () => image,
};

export const ImageManipulator = { manipulate: () => manipulatorContext };
