category: bhajan
deity: krishna
language: bra
title:
  hi: मेरे तो गिरधर गोपाल
  roman: Mere To Girdhar Gopal
  en: Mere To Giridhar Gopal
alternativeTitles: [Mere To Girdhar Gopal Dusro Na Koi, Meera Bhajan, मेरे तो गिरिधर गोपाल, दूसरो न कोई, मीरा भजन]
author:
  hi: मीराबाई
  en: Mirabai
occasion:
  hi: श्रीकृष्ण के कीर्तन और सत्संग में, विशेषकर जन्माष्टमी पर गाया जाता है।
  en: Sung in kirtan and satsang for Krishna, especially on Janmashtami.
verses:
  - hi: |
      मेरे तो गिरधर गोपाल,
      दूसरो न कोई॥
    roman: |
      Mere to Girdhar Gopal
      Doosro na koi
    en: >-
      Mine is Girdhar Gopal, and there is no other.
  - hi: |
      जाके सिर मोर मुगट,
      मेरो पति सोई।
      तात मात भ्रात बंधु,
      आपनो न कोई ॥१॥
      मेरे तो गिरधर गोपाल,
      दूसरो न कोई॥
    roman: |
      Jaake sir mor mugat
      Mero pati soi
      Taat maat bhraat bandhu
      Aapno na koi
      Mere to Girdhar Gopal
      Doosro na koi
    en: >-
      He who wears the peacock crown, he alone is my husband. Father, mother, brother, kinsman:
      none of them is my own.
  - hi: |
      छाँड़ि दई कुल की कानि,
      कहा करिहै कोई।
      संतन ढिग बैठि बैठि,
      लोकलाज खोई ॥२॥
      मेरे तो गिरधर गोपाल,
      दूसरो न कोई॥
    roman: |
      Chhaandi dayi kul ki kaani
      Kaha karihai koi
      Santan dhig baithi baithi
      Loklaaj khoi
      Mere to Girdhar Gopal
      Doosro na koi
    en: >-
      I have let go of the family's honour; what can anyone do to me? Sitting always with the
      saints, I have lost my fear of what people say.
  - hi: |
      चुनरी के किए टूक,
      ओढ़ लीन्हीं लोई।
      मोती मूँगे उतार,
      बनमाला पोई ॥३॥
      मेरे तो गिरधर गोपाल,
      दूसरो न कोई॥
    roman: |
      Chunri ke kiye took
      Odh linhin loi
      Moti moonge utaar
      Banmala poi
      Mere to Girdhar Gopal
      Doosro na koi
    en: >-
      I have torn my fine veil to pieces and wrapped myself in a coarse blanket. I have taken
      off my pearls and coral and strung a garland of forest flowers.
  - hi: |
      अँसुवन जल सींचि सींचि,
      प्रेम बेलि बोई।
      अब तो बेल फैल गई,
      आणँद फल होई ॥४॥
      मेरे तो गिरधर गोपाल,
      दूसरो न कोई॥
    roman: |
      Ansuvan jal seenchi seenchi
      Prem beli boi
      Ab to bel phail gayi
      Aanand phal hoi
      Mere to Girdhar Gopal
      Doosro na koi
    en: >-
      I planted the vine of love and watered it again and again with my tears. Now the vine has
      spread, and its fruit is bliss.
  - hi: |
      दूध की मथनियाँ,
      बड़े प्रेम से बिलोई।
      माखन जब काढ़ि लियो,
      छाछ पिये कोई ॥५॥
      मेरे तो गिरधर गोपाल,
      दूसरो न कोई॥
    roman: |
      Doodh ki mathaniyan
      Bade prem se biloi
      Makhan jab kaadhi liyo
      Chhaachh piye koi
      Mere to Girdhar Gopal
      Doosro na koi
    en: >-
      With great love I churned the pot of milk. Now that I have taken out the butter, let
      anyone drink the buttermilk.
  - hi: |
      भगति देखि राजी हुई,
      जगत देखि रोई।
      दासी मीरा लाल गिरधर,
      तारो अब मोही ॥६॥
      मेरे तो गिरधर गोपाल,
      दूसरो न कोई॥
    roman: |
      Bhagati dekhi raaji hui
      Jagat dekhi roi
      Dasi Meera Lal Girdhar
      Taaro ab mohi
      Mere to Girdhar Gopal
      Doosro na koi
    en: >-
      Seeing devotion, I was glad; seeing the world, I wept. Mira is your servant, beloved
      Girdhar: now carry me across.
