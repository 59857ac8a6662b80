category: bhajan
deity: vishnu
language: gu
title:
  hi: वैष्णव जन तो
  roman: Vaishnav Jan To
  en: Vaishnav Jan To
alternativeTitles: [Vaishnav Jan To Tene Kahiye, Vaishnava Janato, Gandhi Bhajan, वैष्णव जन तो तेने कहिये, नरसी मेहता भजन]
author:
  hi: नरसिंह मेहता
  en: Narsinh Mehta
occasion:
  hi: महात्मा गांधी का यह प्रिय गुजराती भजन प्रातःकाल की प्रार्थना और प्रार्थना-सभाओं में गाया जाता है।
  en: A Gujarati bhajan dear to Mahatma Gandhi, sung at morning prayers and prayer meetings.
verses:
  - hi: |
      वैष्णव जन तो तेने कहीए,
      जे पीड पराई जाणे रे।
      परदुःखे उपकार करे तोये,
      मन अभिमान न आणे रे॥
    roman: |
      Vaishnav jan to tene kahiye
      Je peed parai jaane re
      Pardukhe upkar kare toye
      Man abhiman na aane re
    en: >-
      Call that person a Vaishnav who knows the pain of others, who helps them in their sorrow
      and yet lets no pride enter the mind.
  - hi: |
      सकळ लोकमां सहुने वंदे,
      निंदा न करे केनी रे।
      वाच काछ मन निश्चळ राखे,
      धन धन जननी तेनी रे ॥१॥
      वैष्णव जन तो तेने कहीए,
      जे पीड पराई जाणे रे॥
    roman: |
      Sakal lokma sahune vande
      Ninda na kare keni re
      Vaach kaachh man nishchal raakhe
      Dhan dhan janani teni re
      Vaishnav jan to tene kahiye
      Je peed parai jaane re
    en: >-
      Such a one honours everyone in all the world, speaks ill of no one, and keeps speech, body
      and mind steady. Blessed, blessed is that person's mother.
  - hi: |
      समदृष्टि ने तृष्णा त्यागी,
      परस्त्री जेने मात रे।
      जिह्वा थकी असत्य न बोले,
      परधन नव झाले हाथ रे ॥२॥
      वैष्णव जन तो तेने कहीए,
      जे पीड पराई जाणे रे॥
    roman: |
      Samdrishti ne trishna tyagi
      Parstri jene maat re
      Jihva thaki asatya na bole
      Pardhan nav jhaale haath re
      Vaishnav jan to tene kahiye
      Je peed parai jaane re
    en: >-
      He looks on all alike and has given up craving; another's wife is a mother to him. His
      tongue speaks no untruth, and his hand does not touch another's wealth.
  - hi: |
      मोह माया व्यापे नहि जेने,
      दृढ वैराग्य जेना मनमां रे।
      रामनामशुं ताळी लागी,
      सकळ तीरथ तेना तनमां रे ॥३॥
      वैष्णव जन तो तेने कहीए,
      जे पीड पराई जाणे रे॥
    roman: |
      Moh maya vyape nahi jene
      Dridh vairagya jena manma re
      Ramnaamshu taali laagi
      Sakal teerath tena tanma re
      Vaishnav jan to tene kahiye
      Je peed parai jaane re
    en: >-
      Attachment and illusion have no hold on him, and detachment is firm in his mind. He is
      absorbed in the name of Ram, and every place of pilgrimage is within his body.
  - hi: |
      वणलोभी ने कपटरहित छे,
      काम क्रोध निवार्या रे।
      भणे नरसैंयो तेनुं दरसन करतां,
      कुळ एकोतेर तार्या रे ॥४॥
      वैष्णव जन तो तेने कहीए,
      जे पीड पराई जाणे रे॥
    roman: |
      Vanlobhi ne kapatrahit chhe
      Kaam krodh nivarya re
      Bhane Narsaiyo tenu darsan karta
      Kul ekoter taarya re
      Vaishnav jan to tene kahiye
      Je peed parai jaane re
    en: >-
      He is without greed or deceit, and has put away lust and anger. Says Narsinh: at the sight
      of such a one, seventy-one generations are saved.
